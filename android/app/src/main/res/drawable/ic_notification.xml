<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <group android:translateX="12" android:translateY="12.7" android:scaleX="1.15" android:scaleY="1.15">
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M-9.02,-0.45A2.1,2.8 -24 0 1 -5.18,-2.15A2.1,2.8 -24 0 1 -9.02,-0.45ZM-4.88,-5.59A2.2,3 -8 0 1 -0.52,-6.21A2.2,3 -8 0 1 -4.88,-5.59ZM0.52,-6.21A2.2,3 8 0 1 4.88,-5.59A2.2,3 8 0 1 0.52,-6.21ZM5.18,-2.15A2.1,2.8 24 0 1 9.02,-0.45A2.1,2.8 24 0 1 5.18,-2.15ZM0,-1c2.3,0 3.1,1.7 4.5,3.3c1.9,2.2 1,5.3 -1.8,5.3c-1.1,0 -1.7,-0.5 -2.7,-0.5s-1.6,0.5 -2.7,0.5c-2.8,0 -3.7,-3.1 -1.8,-5.3C-3.1,0.7 -2.3,-1 0,-1z" />
  </group>
</vector>
