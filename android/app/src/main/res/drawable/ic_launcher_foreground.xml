<!-- The mark of src/components/Wordmark.tsx, inside the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="1.4" android:scaleY="1.4" android:translateX="37.2" android:translateY="33.4">
        <path
            android:fillType="evenOdd"
            android:pathData="M0,28 V12 a12,12 0 0,1 24,0 v16 z M9,10.5 v10 l8.5,-5 z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="0"
                    android:startY="0"
                    android:startColor="#AA4EFF"
                    android:endX="24"
                    android:endY="28"
                    android:endColor="#FF5E87" />
            </aapt:attr>
        </path>
    </group>
</vector>
