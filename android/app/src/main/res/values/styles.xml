<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <!-- Colors the text cursor and the date picker. -->
        <item name="colorAccent">@color/brand_gold</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- Visible between the launch screen and the first render. -->
        <item name="android:windowBackground">@color/brand_black</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/brand_black</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <!-- From Android 12, the system draws the launcher icon on this color instead. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/brand_black</item>
    </style>
</resources>
