<resources>

    <!-- Also the launch theme: Android 12 and later draw the launcher icon on windowBackground. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/background</item>
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:navigationBarColor">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="android:windowLightNavigationBar">@bool/is_light_theme</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The time picker's dialog and the text cursor take the accent. -->
        <item name="colorAccent">@color/primary</item>
        <item name="android:colorAccent">@color/primary</item>
    </style>

    <style name="CoverText" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:gravity">center</item>
        <item name="android:maxLines">2</item>
        <item name="android:textColor">@color/on_brand</item>
        <item name="android:textSize">16sp</item>
    </style>

    <style name="CoverButton" parent="CoverText">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:background">?android:attr/selectableItemBackgroundBorderless</item>
        <item name="android:drawablePadding">12dp</item>
        <item name="android:textAllCaps">false</item>
    </style>
</resources>
