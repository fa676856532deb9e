<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="workout_in_progress">Session in progress</string>
</resources>
