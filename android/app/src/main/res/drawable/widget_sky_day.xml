<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="22dp" />
    <gradient
        android:angle="270"
        android:endColor="@color/sky_day_end"
        android:startColor="@color/sky_day_start" />
</shape>
