<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#DCFCE7" android:pathData="M2,24a22,22 0,1 1,44 0a22,22 0,1 1,-44 0z" />
    <path android:pathData="M14,19h20v14h-20zM16,19v-4h15v4M28,26h1.5" android:strokeColor="#15803D" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="2" />
</vector>
