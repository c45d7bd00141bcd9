<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_column"
    android:layout_width="0dp"
    android:layout_height="match_parent"
    android:layout_weight="1"
    android:paddingStart="2dp"
    android:paddingTop="6dp"
    android:paddingEnd="2dp"
    android:paddingBottom="6dp"
    android:orientation="vertical">

    <TextView
        android:id="@+id/widget_column_name"
        style="@style/WidgetText.Caption"
        android:layout_weight="1"
        android:textAlignment="center"
        android:textColor="@color/text_muted" />

    <TextView
        android:id="@+id/widget_column_time"
        style="@style/WidgetText.Label"
        android:layout_weight="1"
        android:textAlignment="center"
        android:textColor="@color/text" />

    <ImageView
        android:id="@+id/widget_column_mark"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1.3"
        android:scaleType="centerInside" />
</LinearLayout>
