<!-- The hourly update restores the alarm, which is dropped if the exact-alarm permission is revoked. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_next_prayer_description"
    android:initialLayout="@layout/widget_open_app"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:previewImage="@drawable/widget_next_prayer_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="3600000"
    android:widgetCategory="home_screen" />
