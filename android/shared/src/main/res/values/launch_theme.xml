<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Each app defines window_background and Theme.Waylark. -->
    <style name="Theme.Waylark.Launch" parent="Theme.SplashScreen.IconBackground">
        <item name="windowSplashScreenBackground">@color/window_background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/icon_dark</item>
        <item name="postSplashScreenTheme">@style/Theme.Waylark</item>
    </style>
</resources>
