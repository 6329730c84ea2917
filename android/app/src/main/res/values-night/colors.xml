<resources>
    <color name="window_background">#161616</color>
    <color name="text_selection">#9C9C9C</color>
    <color name="splash_logo">#E6E6E6</color>
</resources>
