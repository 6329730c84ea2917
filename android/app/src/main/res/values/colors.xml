<resources>
    <color name="ic_launcher_background">#1A1A1A</color>
    <color name="window_background">#FFFFFF</color>
    <color name="text_selection">#666666</color>
    <color name="splash_logo">#1A1A1A</color>
</resources>
