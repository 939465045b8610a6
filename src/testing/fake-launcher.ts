import { expo } from "../../app.json";

type Click = { clickAction: string; clickActionData: { uri?: string } };
type Props = Partial<Click> & { text?: string; accessibilityLabel?: string };
type Tree = { type: string; props: Props & Record<string, unknown>; children?: Tree[] };

const viewsOf = (tree?: Tree): Props[] =>
  tree ? [tree.props, ...(tree.children ?? []).flatMap(viewsOf)] : [];

const [, { widgets }] = expo.plugins.find(([name]) => name === "react-native-android-widget") as [
  string,
  { widgets: { name: string }[] },
];

/** A home screen with one widget, behind react-native-android-widget's native module. */
export class FakeLauncher {
  readonly info = { widgetName: widgets[0]!.name, widgetId: 7, width: 320, height: 200 };
  hasWidget = false;
  drawn: { light: Tree; dark: Tree } | undefined;

  readonly native = {
    getWidgetInfo: jest.fn(async (name: string) =>
      this.hasWidget && name === this.info.widgetName ? [this.info] : [],
    ),
    drawWidgetById: (trees: FakeLauncher["drawn"]) => void (this.drawn = trees),
  };

  get words() {
    return viewsOf(this.drawn?.light).flatMap(({ text }) => text ?? []);
  }

  /** What a tap on the target whose label starts this way would send, if there is one. */
  target(label: string) {
    return viewsOf(this.drawn?.light).find(
      (view): view is Click => !!view.clickAction && !!view.accessibilityLabel?.startsWith(label),
    );
  }
}
