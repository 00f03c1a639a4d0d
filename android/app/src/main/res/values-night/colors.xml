<resources>
    <color name="accent">#74D2C5</color>
</resources>
