<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#DCFCE7" android:pathData="M2,24a22,22 0,1 1,44 0a22,22 0,1 1,-44 0z" />
    <path android:pathData="M17,14h9l6,6v14h-15zM21,25h7M21,29h7" android:strokeColor="#15803D" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="2" />
</vector>
