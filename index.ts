import "./global.css";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { Root } from "./app/root";
import { startInstance } from "./hooks/core/instance";

const instance = startInstance();
registerRootComponent(() => createElement(Root, { instance }));
