<?xml version="1.0" encoding="utf-8"?>
<!-- The design tokens of the same names in @ebbkey/shared. -->
<resources>
    <color name="accent">#6FE0C0</color>
    <color name="accent_text">#0A6B58</color>
    <color name="brand_background">#062326</color>
</resources>
