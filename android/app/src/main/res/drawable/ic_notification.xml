<!-- assets/logo.svg with three strings and wider strokes, which stay legible at 24 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateY="-3">
        <path
            android:pathData="M19,14 c6,-4 13,0 12,9 c-1,10 -12,17 -12,32 c0,16 13,26 29,26 s29,-10 29,-26 c0,-15 -11,-22 -12,-32 c-1,-9 6,-13 12,-9 M27,27 h42 M37,90 h22"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
        <path
            android:pathData="M38,27 v52 M48,27 v54 M58,27 v52"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
    </group>
</vector>
