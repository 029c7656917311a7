<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:scaleX="0.84" android:scaleY="0.84" android:pivotX="55" android:pivotY="53.5" android:translateX="-1" android:translateY="0.5">
    <group android:rotation="-8" android:pivotX="50" android:pivotY="52">
      <path
        android:fillColor="#FFFFFF"
        android:pathData="M36,27h28a4,4 0 0 1 4,4v47l-4.5,-3.5l-4.5,3.5l-4.5,-3.5l-4.5,3.5l-4.5,-3.5l-4.5,3.5l-4.5,-3.5l-4.5,3.5v-47a4,4 0 0 1 4,-4z" />
      <path
        android:fillColor="#CFE0DA"
        android:pathData="M39,35.4h13a1.6,1.6 0 0 1 0,3.2h-13a1.6,1.6 0 0 1 0,-3.2zM58,35.4h3a1.6,1.6 0 0 1 0,3.2h-3a1.6,1.6 0 0 1 0,-3.2zM39,43.4h9a1.6,1.6 0 0 1 0,3.2h-9a1.6,1.6 0 0 1 0,-3.2zM58,43.4h3a1.6,1.6 0 0 1 0,3.2h-3a1.6,1.6 0 0 1 0,-3.2zM39,51.4h12a1.6,1.6 0 0 1 0,3.2h-12a1.6,1.6 0 0 1 0,-3.2z" />
      <path
        android:fillColor="#0D5F51"
        android:pathData="M39,62.4h8a1.6,1.6 0 0 1 0,3.2h-8a1.6,1.6 0 0 1 0,-3.2z" />
    </group>
    <group android:translateX="68" android:translateY="67" android:rotation="14">
      <path
        android:fillColor="#E8B650"
        android:pathData="M-14,0A14,14 0 0 1 14,0A14,14 0 0 1 -14,0Z" />
      <path
        android:fillColor="#0D5F51"
        android:pathData="M-9.02,-0.45A2.1,2.8 -24 0 1 -5.18,-2.15A2.1,2.8 -24 0 1 -9.02,-0.45ZM-4.88,-5.59A2.2,3 -8 0 1 -0.52,-6.21A2.2,3 -8 0 1 -4.88,-5.59ZM0.52,-6.21A2.2,3 8 0 1 4.88,-5.59A2.2,3 8 0 1 0.52,-6.21ZM5.18,-2.15A2.1,2.8 24 0 1 9.02,-0.45A2.1,2.8 24 0 1 5.18,-2.15ZM0,-1c2.3,0 3.1,1.7 4.5,3.3c1.9,2.2 1,5.3 -1.8,5.3c-1.1,0 -1.7,-0.5 -2.7,-0.5s-1.6,0.5 -2.7,0.5c-2.8,0 -3.7,-3.1 -1.8,-5.3C-3.1,0.7 -2.3,-1 0,-1z" />
    </group>
  </group>
</vector>
