<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="keyboard_name">Ebbkey</string>
    <string name="keyboard_language">English</string>
    <string name="keyboard_secret_mode">Secret</string>
    <string name="keyboard_secret_mode_description">Secret mode</string>
    <string name="keyboard_plain_mode">Plain</string>
    <string name="keyboard_plain_mode_description">Plain mode, not encrypted</string>
    <string name="keyboard_template_description">Template: %1$s</string>
    <string name="keyboard_clear">Clear</string>
    <string name="keyboard_paste">Paste</string>
</resources>
