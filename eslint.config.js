const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");
const zones = require("./configs/layers");

const TESTS = ["**/*.test.{ts,tsx}", "test/**"];
const restrict = options => ({
    "@typescript-eslint/no-restricted-imports": ["error", options],
});

module.exports = defineConfig([
    globalIgnores(["**/dist", "**/lib", "**/.expo", "test-results"]),
    expo,
    {
        rules: {
            eqeqeq: "error",
            "max-lines": ["error", { max: 300, skipBlankLines: true }],
            // tsc checks these, and faster.
            "import/namespace": "off",
            "import/default": "off",
            "import/named": "off",
            "import/no-named-as-default": "off",
            "import/no-named-as-default-member": "off",
            "import/no-unresolved": "off",
            // Quotes are ordinary text inside a React Native <Text>.
            "react/no-unescaped-entities": "off",
        },
    },
    {
        files: ["**/*.{ts,tsx}"],
        settings: { "import/resolver": { typescript: true } },
        rules: {
            "no-restricted-imports": [
                "error",
                {
                    patterns: [
                        {
                            regex: "^\\.\\./",
                            message: "Start at the root, with @/.",
                        },
                    ],
                },
            ],
        },
    },
    {
        files: ["**/*.{ts,tsx}"],
        ignores: TESTS,
        rules: {
            "@typescript-eslint/consistent-type-imports": [
                "error",
                {
                    fixStyle: "inline-type-imports",
                    disallowTypeAnnotations: false,
                },
            ],
            "@typescript-eslint/no-import-type-side-effects": "error",
            "@typescript-eslint/no-explicit-any": "error",
            "@typescript-eslint/ban-ts-comment": "error",
            "import/no-cycle": ["error", { ignoreExternal: true }],
            "import/no-restricted-paths": [
                "error",
                { basePath: __dirname, zones },
            ],
            "no-console": "error",
        },
    },
    {
        files: ["{app,navigation,screens,components}/**/*.tsx"],
        ignores: ["components/common/**", ...TESTS],
        rules: restrict({
            paths: [
                {
                    name: "react-native",
                    importNames: [
                        "Alert",
                        "Button",
                        "Modal",
                        "Pressable",
                        "Switch",
                        "Text",
                        "TextInput",
                        "TouchableOpacity",
                    ],
                    allowTypeImports: true,
                    message: "Use the shared part in components/common.",
                },
            ],
        }),
    },
    {
        files: ["domain/**/*.ts"],
        ignores: TESTS,
        rules: restrict({
            patterns: [
                {
                    regex: "^@?(react|expo|firebase)",
                    message: "domain/ is plain TypeScript.",
                },
            ],
        }),
    },
    {
        files: ["{data,constants}/**/*.ts", "navigation/routes.ts"],
        ignores: TESTS,
        rules: restrict({
            patterns: [
                {
                    regex: "^(?!\\./)",
                    allowTypeImports: true,
                    message: "Content, tokens and routes import only types.",
                },
            ],
        }),
    },
    {
        files: [
            "{app,navigation,screens,components,hooks,actions,stores,database,domain}/**/*.{ts,tsx}",
        ],
        ignores: TESTS,
        rules: {
            "no-restricted-syntax": [
                "error",
                {
                    selector: [
                        "NewExpression[callee.name='Date'][arguments.length=0]",
                        "CallExpression[callee.name='dayjs'][arguments.length=0]",
                        "MemberExpression[object.name='Date'][property.name='now']",
                    ].join(),
                    message: "services.clock is the only source of now.",
                },
                {
                    selector:
                        "MemberExpression[property.name=/^get(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]",
                    message:
                        "Date keeps the old time zone after a flight. Use domain/dates.",
                },
            ],
        },
    },
    { files: ["{dev,bench}/**"], rules: { "no-console": "off" } },
    { files: ["data/**", ...TESTS], rules: { "max-lines": "off" } },
    { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
    { files: TESTS, languageOptions: { globals: globals.jest } },
]);
