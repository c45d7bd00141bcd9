<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_sky_day"
    android:padding="6dp"
    android:orientation="vertical">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="3"
        android:baselineAligned="false"
        android:paddingStart="4dp"
        android:paddingEnd="10dp"
        android:paddingBottom="4dp"
        android:orientation="horizontal">

        <ImageView
            android:layout_width="36dp"
            android:layout_height="match_parent"
            android:layout_marginEnd="4dp"
            android:importantForAccessibility="no"
            android:src="@drawable/lantern" />

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="44dp"
            android:layout_gravity="center_vertical"
            android:layout_weight="1"
            android:orientation="vertical">

            <LinearLayout
                android:layout_width="match_parent"
                android:layout_height="0dp"
                android:layout_weight="2"
                android:baselineAligned="false"
                android:orientation="horizontal">

                <TextView
                    android:id="@+id/widget_next_label"
                    style="@style/WidgetText.Caption"
                    android:layout_width="80dp"
                    android:layout_height="match_parent" />

                <TextView
                    android:id="@+id/widget_hijri_date"
                    style="@style/WidgetText.Label"
                    android:layout_width="0dp"
                    android:layout_height="match_parent"
                    android:layout_marginStart="6dp"
                    android:layout_weight="1"
                    android:textAlignment="viewEnd" />
            </LinearLayout>

            <LinearLayout
                android:layout_width="match_parent"
                android:layout_height="0dp"
                android:layout_weight="3"
                android:baselineAligned="false"
                android:orientation="horizontal">

                <TextView
                    android:id="@+id/widget_next_name"
                    style="@style/WidgetText.Inline"
                    android:textColor="@color/on_hero_accent" />

                <TextView
                    android:id="@+id/widget_next_time"
                    style="@style/WidgetText.Inline"
                    android:layout_marginStart="6dp" />

                <TextView
                    android:id="@+id/widget_city"
                    style="@style/WidgetText.Caption"
                    android:layout_width="0dp"
                    android:layout_height="match_parent"
                    android:layout_marginStart="6dp"
                    android:layout_weight="1"
                    android:textAlignment="viewEnd" />
            </LinearLayout>
        </LinearLayout>
    </LinearLayout>

    <LinearLayout
        android:id="@+id/widget_columns"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="5"
        android:background="@drawable/widget_card"
        android:baselineAligned="false"
        android:padding="4dp"
        android:orientation="horizontal" />
</LinearLayout>
