<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:scaleX="0.28" android:scaleY="0.28" android:translateX="-1.44" android:translateY="-1.44">
        <path android:fillColor="#FFFFFF" android:pathData="M27.2,33l-2.4,-13.5a5,5 0,0 1,4 -5.8l16.8,-3a5,5 0,0 1,5.8 4.1l0.8,4.8a16,16 0,0 0,-7.2 13.4z" />
        <path android:fillColor="#FFFFFF" android:pathData="M48,33a13,13 0,0 1,26 0z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M18,40a4,4 0,0 1,4 -4h52a4,4 0,0 1,4 4v18c0,14 -14,22 -30,28c-16,-6 -30,-14 -30,-28zM27,45.5h5a1.5,1.5 0,0 1,0 3h-5a1.5,1.5 0,0 1,0 -3zM39.3,45.5h5a1.5,1.5 0,0 1,0 3h-5a1.5,1.5 0,0 1,0 -3zM51.6,45.5h5a1.5,1.5 0,0 1,0 3h-5a1.5,1.5 0,0 1,0 -3zM63.9,45.5h5a1.5,1.5 0,0 1,0 3h-5a1.5,1.5 0,0 1,0 -3z" />
    </group>
</vector>
