import { launch } from "@/lib/store";
import { systemDevice } from "@/lib/store/system-device";

launch(systemDevice());
