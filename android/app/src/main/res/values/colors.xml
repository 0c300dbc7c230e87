<resources>
    <color name="accent">#1B6E25</color>
    <color name="bootsplash_background">#000000</color>
    <color name="launcher_background">#62C268</color>
</resources>
