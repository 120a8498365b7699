<?xml version="1.0" encoding="utf-8"?>
<!-- test/keyboards checks these against the design tokens in packages/shared. -->
<resources>
    <color name="keyboard_background">#F4F8F7</color>
    <color name="keyboard_surface">#FFFFFF</color>
    <color name="keyboard_text">#0B1F21</color>
    <color name="keyboard_text_muted">#526765</color>
    <color name="keyboard_divider">#D5E0DE</color>
    <color name="keyboard_outline">#768B89</color>
    <color name="keyboard_accent">#6FE0C0</color>
    <color name="keyboard_on_accent">#04201F</color>
    <color name="keyboard_accent_text">#0A6B58</color>
    <color name="keyboard_warning">#8A5A00</color>
    <color name="keyboard_danger">#B3261E</color>
</resources>
