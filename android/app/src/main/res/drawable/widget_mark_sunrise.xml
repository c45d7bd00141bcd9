<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp"
    android:height="20dp"
    android:viewportWidth="20"
    android:viewportHeight="20">
    <path
        android:pathData="M1,15 h18 M5.5,15 a4.5,4.5 0 0,1 9,0 M10,5 v2.5 M3,8 l1.7,1.7 M17,8 l-1.7,1.7"
        android:strokeColor="@color/accent_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.5" />
</vector>
