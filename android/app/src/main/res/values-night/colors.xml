<resources>
    <color name="background">#191511</color>
    <color name="primary">#E69C70</color>
</resources>
