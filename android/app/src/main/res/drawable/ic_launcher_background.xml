<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:endColor="#0A4F4A"
        android:startColor="#0B6B63" />
</shape>
