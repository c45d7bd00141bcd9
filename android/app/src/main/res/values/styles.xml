<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/primary</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <!-- The window repeats the system's splash screen until the first screen covers it. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_emblem</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
    </style>

    <!-- One line that shrinks to fit its share of the widget, whose size varies with the launcher. -->
    <style name="WidgetText" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:autoSizeMinTextSize" tools:targetApi="26">8dp</item>
        <item name="android:autoSizeTextType" tools:targetApi="26">uniform</item>
        <item name="android:ellipsize">end</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textAlignment">viewStart</item>
        <item name="android:textColor">@color/on_hero</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Display">
        <item name="android:autoSizeMaxTextSize" tools:targetApi="26">34sp</item>
        <item name="android:textSize">24sp</item>
    </style>

    <style name="WidgetText.Title">
        <item name="android:autoSizeMaxTextSize" tools:targetApi="26">20sp</item>
        <item name="android:textSize">16sp</item>
    </style>

    <style name="WidgetText.Label">
        <item name="android:autoSizeMaxTextSize" tools:targetApi="26">14sp</item>
        <item name="android:textSize">11sp</item>
    </style>

    <style name="WidgetText.Caption">
        <item name="android:autoSizeMaxTextSize" tools:targetApi="26">12sp</item>
        <item name="android:textColor">@color/on_hero_muted</item>
        <item name="android:textSize">11sp</item>
        <item name="android:textStyle">normal</item>
    </style>

    <!-- Auto-sizing needs a fixed width, so text that wraps its content has a fixed size instead. -->
    <style name="WidgetText.Inline">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:autoSizeTextType" tools:targetApi="26">none</item>
        <item name="android:textSize">18dp</item>
    </style>
</resources>
