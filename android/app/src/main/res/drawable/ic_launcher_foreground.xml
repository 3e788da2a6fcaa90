<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.62" android:scaleY="0.62" android:translateX="24.24" android:translateY="24.24">
        <group android:pivotX="40" android:pivotY="31" android:rotation="-10">
            <path android:fillColor="#BBF7D0" android:pathData="M32,12h17a5,5 0,0 1,5 5v33h-27v-33a5,5 0,0 1,5 -5z" />
        </group>
        <path android:fillColor="#FBBF24" android:pathData="M48,33a13,13 0,1 1,26 0a13,13 0,1 1,-26 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M18,40a4,4 0,0 1,4 -4h52a4,4 0,0 1,4 4v18c0,14 -14,22 -30,28c-16,-6 -30,-14 -30,-28z" />
        <path android:pathData="M27,47h5m7.3,0h5m7.3,0h5m7.3,0h5" android:strokeColor="#15803D" android:strokeLineCap="round" android:strokeWidth="3" />
    </group>
</vector>
