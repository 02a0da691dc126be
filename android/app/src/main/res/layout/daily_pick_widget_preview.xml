<!-- Shown in the widget picker, and until the first render. -->
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@color/panel"
    android:drawableStart="@drawable/ic_launcher_foreground"
    android:gravity="center_vertical"
    android:text="@string/daily_pick_widget_name"
    android:textColor="@android:color/white"
    android:textSize="18sp"
    android:textStyle="bold" />
