<?xml version="1.0" encoding="utf-8"?>
<!-- test/keyboards checks these against the design tokens in packages/shared. -->
<resources>
    <color name="keyboard_background">#0B1214</color>
    <color name="keyboard_surface">#131D20</color>
    <color name="keyboard_text">#E8F1EF</color>
    <color name="keyboard_text_muted">#93A6A4</color>
    <color name="keyboard_divider">#243235</color>
    <color name="keyboard_outline">#5E7371</color>
    <color name="keyboard_accent">#6FE0C0</color>
    <color name="keyboard_on_accent">#04201F</color>
    <color name="keyboard_accent_text">#6FE0C0</color>
    <color name="keyboard_warning">#F2BE6B</color>
    <color name="keyboard_danger">#FF8F85</color>
</resources>
