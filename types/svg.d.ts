declare module "*.svg" {
    const Drawing: import("react").FC<import("react-native-svg").SvgProps>;
    export default Drawing;
}
