// Notification and widget events run this bundle with no screen, so the app starts before the router.
import "./src/boot";
import "expo-router/entry";

import { registerWidget } from "./src/widgets";

registerWidget();
