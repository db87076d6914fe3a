html {
    color-scheme: dark;
}
.workbench {
    display: flex;
    flex: 1;
    min-width: 0;
    min-height: 0;
    justify-content: center;
    background: #060b16;
}
.workbench > main {
    display: flex;
    flex: 1;
    min-width: 0;
    flex-direction: column;
    overflow: hidden;
    outline: 1px solid #1e2f4d;
}
.workbench > aside {
    position: fixed;
    top: 0;
    bottom: 0;
    max-width: 360px;
    padding: 4px 24px 24px;
    overflow-y: auto;
    color: #a9b8d0;
    font:
        13px/1.4 Figtree_400Regular,
        sans-serif;
}
aside h2 {
    margin: 20px 0 6px;
    color: #f1f5fb;
    font:
        15px Figtree_700Bold,
        sans-serif;
}
aside p {
    margin: 8px 0 4px;
    overflow-wrap: anywhere;
}
aside a,
aside button {
    display: inline-block;
    margin: 0 4px 4px 0;
    padding: 5px 10px;
    border: 1px solid #2a3d5f;
    border-radius: 8px;
    background: #15223a;
    color: #f1f5fb;
    font: inherit;
    text-decoration: none;
    cursor: pointer;
}
aside [aria-pressed="true"],
aside [aria-current="true"] {
    background: #7fddbb;
    color: #12203a;
}
