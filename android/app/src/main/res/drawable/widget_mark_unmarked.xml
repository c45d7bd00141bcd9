<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp"
    android:height="20dp"
    android:viewportWidth="20"
    android:viewportHeight="20">
    <path
        android:pathData="M1,10 a9,9 0 1,0 18,0 a9,9 0 1,0 -18,0"
        android:strokeColor="@color/outline"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.3" />
</vector>
