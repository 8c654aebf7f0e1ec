<resources>
    <color name="page">#05060a</color>
    <color name="accent">#f0ce78</color>
</resources>
