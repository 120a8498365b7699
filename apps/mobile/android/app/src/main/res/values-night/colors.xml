<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent_text">#6FE0C0</color>
</resources>
