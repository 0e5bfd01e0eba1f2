#!/bin/sh
# React Native's Xcode script takes no compiler flags, so it is pointed here.
exec "$SRCROOT/../node_modules/hermes-compiler/hermesc/osx-bin/hermesc" -fstrip-function-names "$@"
