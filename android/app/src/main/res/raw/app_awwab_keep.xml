<!-- JavaScript looks these up by name, which the resource shrinker cannot detect. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/*,@drawable/ic_notification" />
