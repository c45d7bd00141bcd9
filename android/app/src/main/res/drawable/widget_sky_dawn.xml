<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="22dp" />
    <gradient
        android:angle="270"
        android:endColor="@color/sky_dawn_end"
        android:startColor="@color/sky_dawn_start" />
</shape>
