<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="232"
    android:viewportHeight="232">
    <group android:translateX="66" android:translateY="66">
        <path
            android:pathData="M92 8V50A42 42 0 1 1 50 8Z"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
        <path
            android:pathData="M20 80L8 92"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
        <path
            android:pathData="M20 80L91 9M50 8V92M8 50H92M21 21L79 79"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
        <path
            android:pathData="M50 46A4 4 0 0 1 50 54A4 4 0 0 1 50 46Z"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="9" />
    </group>
</vector>
