<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp"
    android:height="20dp"
    android:viewportWidth="20"
    android:viewportHeight="20">
    <path
        android:fillColor="@color/primary"
        android:pathData="M0,10 a10,10 0 1,0 20,0 a10,10 0 1,0 -20,0" />
    <path
        android:pathData="M5.8,10.3 l2.9,2.9 l5.5,-6"
        android:strokeColor="@color/on_primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
