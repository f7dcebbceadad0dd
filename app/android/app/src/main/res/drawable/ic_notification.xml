<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="104"
    android:viewportHeight="104">
    <group android:translateX="2" android:translateY="2">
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
