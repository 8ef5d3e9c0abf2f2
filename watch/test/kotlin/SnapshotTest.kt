import org.junit.Assert.assertEquals
import org.junit.Test
import shiftplanner.wear.core.findNewestSnapshot

class SnapshotTest {
  @Test
  fun ignoresTheSnapshotOfAnEarlierPhone() {
    val newestJson = """{"publishedAt": 2}"""
    assertEquals(newestJson, findNewestSnapshot(listOf("""{"publishedAt": 1}""", newestJson)))
  }
}
