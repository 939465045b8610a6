import type { ComponentProps } from "react";

import { WhenLoaded } from "@/components/shell/WhenLoaded";

import { Deferred } from "./Deferred";

/** Any screen but Home, once the data and its code have loaded. */
export const RouteScreen = (props: ComponentProps<typeof Deferred>) => (
  <WhenLoaded>
    <Deferred {...props} />
  </WhenLoaded>
);
