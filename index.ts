// Notification events run this bundle with no screen, so the app starts before the router does.
import "./src/boot";
import "expo-router/entry";
