// The library's test build names GoogleTest classes as friends. The addon does not use GoogleTest.
#define FRIEND_TEST(suiteName, testName) static_assert(true)
