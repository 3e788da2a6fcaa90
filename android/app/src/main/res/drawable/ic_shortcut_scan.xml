<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#DCFCE7" android:pathData="M2,24a22,22 0,1 1,44 0a22,22 0,1 1,-44 0z" />
    <path android:pathData="M15,20v-5h5M28,15h5v5M33,28v5h-5M20,33h-5v-5M19,24h10" android:strokeColor="#15803D" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="2" />
</vector>
