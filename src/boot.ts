import { launch } from "@/lib/store/running";
import { systemDevice } from "@/lib/store/system-device";

launch(systemDevice());
