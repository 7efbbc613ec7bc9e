<resources>
    <color name="background">#ECE3D5</color>
    <color name="primary">#96431B</color>
</resources>
