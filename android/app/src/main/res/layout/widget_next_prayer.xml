<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_sky_day"
    android:padding="14dp"
    android:orientation="vertical">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="7"
        android:baselineAligned="false"
        android:orientation="horizontal">

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="1"
            android:weightSum="6"
            android:orientation="vertical">

            <TextView
                android:id="@+id/widget_next_label"
                style="@style/WidgetText.Caption"
                android:layout_weight="2" />

            <TextView
                android:id="@+id/widget_next_name"
                style="@style/WidgetText.Title"
                android:layout_weight="3"
                android:textColor="@color/on_hero_accent" />
        </LinearLayout>

        <ImageView
            android:layout_width="44dp"
            android:layout_height="match_parent"
            android:importantForAccessibility="no"
            android:src="@drawable/lantern" />
    </LinearLayout>

    <TextView
        android:id="@+id/widget_next_time"
        style="@style/WidgetText.Display"
        android:layout_weight="5" />

    <TextView
        android:id="@+id/widget_city"
        style="@style/WidgetText.Caption"
        android:layout_weight="2" />
</LinearLayout>
