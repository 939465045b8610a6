import { PlainStack } from "@/components/shell/PlainStack";

export const unstable_settings = { anchor: "index" };

export default function HomeLayout() {
  return <PlainStack />;
}
