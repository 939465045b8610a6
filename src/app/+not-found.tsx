import { Gone } from "@/components/Empty";

export default function NotFoundRoute() {
  return <Gone backTo="/" />;
}
