<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.9" android:scaleY="0.9">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M41,33H67A8,8 0 0 1 75,41V58.5H66.5A8,8 0 0 0 58.5,66.5V75H41A8,8 0 0 1 33,67V41A8,8 0 0 1 41,33ZM50.5,38.5C51.8,46.2 54.8,49.2 62.5,50.5C54.8,51.8 51.8,54.8 50.5,62.5C49.2,54.8 46.2,51.8 38.5,50.5C46.2,49.2 49.2,46.2 50.5,38.5Z" />
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.62" android:pathData="M60.5,74.6V66.5A6,6 0 0 1 66.5,60.5H74.6Z" />
    </group>
</vector>
