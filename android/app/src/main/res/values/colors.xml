<resources>
    <color name="accent">#0B6B63</color>
    <color name="bootsplash_background">#0A4F4A</color>
</resources>
