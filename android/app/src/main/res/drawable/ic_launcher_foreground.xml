<!-- assets/logo.svg, scaled into the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.58"
        android:scaleY="0.58"
        android:translateX="26.16"
        android:translateY="25.5">
        <path
            android:pathData="M19,14 c6,-4 13,0 12,9 c-1,10 -12,17 -12,32 c0,16 13,26 29,26 s29,-10 29,-26 c0,-15 -11,-22 -12,-32 c-1,-9 6,-13 12,-9 M27,27 h42 M37,88 h22"
            android:strokeColor="#EBCB84"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:pathData="M39,27 v52 M45,27 v54 M51,27 v54 M57,27 v52"
            android:strokeColor="#EBCB84"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.2" />
    </group>
</vector>
