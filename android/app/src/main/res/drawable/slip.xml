<!-- The same drawing as src/assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="M32,36h44a3,3 0 0 1 3,3v30a3,3 0 0 1 -3,3h-44a3,3 0 0 1 -3,-3v-30a3,3 0 0 1 3,-3z"
        android:fillColor="#fffdf7" />
    <path android:pathData="M32,36h44a3,3 0 0 1 3,3v6h-50v-6a3,3 0 0 1 3,-3z"
        android:fillColor="#c62828" />
    <path android:pathData="M45,40.5h4M52,40.5h4M59,40.5h4"
        android:strokeColor="#fffdf7" android:strokeWidth="2" android:strokeLineCap="round" />
    <path android:pathData="M29,54h50M29,63h50M43,45v27M62,45v27"
        android:strokeColor="#9dbfe3" android:strokeWidth="0.8" />
    <path android:pathData="M33,49.5h6M47,49.5h11M68,49.5h7M33,58.5h6M47,58.5h7M70,58.5h5"
        android:strokeColor="#37474f" android:strokeWidth="1.8" android:strokeLineCap="round" />
    <path android:pathData="M66,67.5h9"
        android:strokeColor="#1976d2" android:strokeWidth="2.4" android:strokeLineCap="round" />
</vector>
