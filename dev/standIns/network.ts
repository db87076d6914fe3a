export { deviceNetwork as standInNetwork } from "../../services/network/deviceNetwork";
