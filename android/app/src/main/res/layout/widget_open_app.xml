<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_sky_day"
    android:padding="14dp"
    android:orientation="vertical">

    <ImageView
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="9"
        android:importantForAccessibility="no"
        android:src="@drawable/lantern" />

    <TextView
        android:id="@+id/widget_open_title"
        style="@style/WidgetText.Title"
        android:layout_weight="3"
        android:text="@string/widget_open_title"
        android:textAlignment="center" />

    <TextView
        android:id="@+id/widget_open_message"
        style="@style/WidgetText.Caption"
        android:layout_weight="2"
        android:text="@string/widget_open_message"
        android:textAlignment="center" />
</LinearLayout>
